openapi: 3.0.3
info:
  title: Doran API
  version: 1.0.0
paths:
  /auth/kakao:
    post:
      operationId: signInWithKakao
      description: A view that needs no sign-in and ignores any token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/KakaoSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /auth/kakao/authorize:
    get:
      operationId: authorizeWithKakao
      description: Sends the member's browser to Kakao's sign-in page.
      parameters:
      - in: query
        name: code_challenge
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{43}$
        required: true
      - in: query
        name: redirect_uri
        schema:
          type: string
          minLength: 1
          maxLength: 200
        required: true
      - in: query
        name: state
        schema:
          type: string
          minLength: 1
          maxLength: 200
        required: true
      tags:
      - auth
      responses:
        '302':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /auth/kakao/callback:
    get:
      operationId: relayKakaoResult
      description: The redirect URI registered with Kakao. Passes the result on to
        the app.
      parameters:
      - in: query
        name: code
        schema:
          type: string
          minLength: 1
          default: ''
          maxLength: 1000
      - in: query
        name: error
        schema:
          type: string
          minLength: 1
          default: ''
          maxLength: 100
      - in: query
        name: state
        schema:
          type: string
          minLength: 1
          maxLength: 1000
        required: true
      tags:
      - auth
      responses:
        '302':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /auth/refresh:
    post:
      operationId: refreshSession
      description: A view that needs no sign-in and ignores any token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /auth/sign-out:
    post:
      operationId: signOut
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /auth/signup:
    post:
      operationId: signUp
      description: A view that needs no sign-in and ignores any token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /health:
    get:
      operationId: getHealth
      description: Answers while the process runs. The app also probes it to detect
        a connection.
      tags:
      - health
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /me:
    get:
      operationId: getMe
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateMe
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMeUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /me/consents:
    post:
      operationId: recordConsents
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConsentsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /media:
    post:
      operationId: uploadMedia
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadedMedia'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /media/{mediaId}/{variant}:
    get:
      operationId: downloadMedia
      description: Serves a file to whoever holds its signed URL. Answers `Range`
        requests.
      parameters:
      - in: query
        name: expires
        schema:
          type: integer
        required: true
      - in: path
        name: mediaId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: signature
        schema:
          type: string
          minLength: 1
        required: true
      - in: path
        name: variant
        schema:
          type: string
        required: true
      tags:
      - media
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '416':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /service-info:
    get:
      operationId: getServiceInfo
      description: A view that needs no sign-in and ignores any token.
      tags:
      - service-info
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceInfo'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
components:
  schemas:
    AgeBand:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and are camelCase on the wire.

        DRF looks up `validate_<field>` by the wire name, so use `validators` or `validate` instead.
      properties:
        decade:
          type: integer
          description: 50, 60, 70 ...
        part:
          enum:
          - early
          - late
          type: string
          x-spec-enum-id: 763026c3c1dcf08d
      required:
      - decade
      - part
    Audio:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and are camelCase on the wire.

        DRF looks up `validate_<field>` by the wire name, so use `validators` or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          description: Signed; relative to the API address.
          readOnly: true
        durationSec:
          type: number
          format: double
        peaks:
          type: array
          items:
            type: integer
            maximum: 100
            minimum: 0
      required:
      - durationSec
      - id
      - peaks
      - url
    ConsentsRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and are camelCase on the wire.

        DRF looks up `validate_<field>` by the wire name, so use `validators` or `validate` instead.
      properties:
        kinds:
          type: array
          items:
            enum:
            - terms
            - privacy
            - voice
            - location
            type: string
            x-spec-enum-id: f1e3ea9a1813d643
          maxItems: 4
      required:
      - kinds
    KakaoSignInRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and are camelCase on the wire.

        DRF looks up `validate_<field>` by the wire name, so use `validators` or `validate` instead.
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 1000
        codeVerifier:
          type: string
          minLength: 43
          maxLength: 128
      required:
      - code
      - codeVerifier
    Me:
      type: object
      description: The signed-in member. Basic info is blank until `hasBasicInfo`.
      properties:
        id:
          type: string
          format: uuid
        nickname:
          type: string
        gender:
          enum:
          - female
          - male
          - ''
          type: string
          x-spec-enum-id: d6713b157e7b4bdf
        ageBand:
          $ref: '#/components/schemas/AgeBand'
        neighborhoodName:
          type: string
        photo:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
        meetPreference:
          enum:
          - everyone
          - female
          - male
          type: string
          x-spec-enum-id: 29042f7bc102449a
        fontScale:
          enum:
          - large
          - extra_large
          type: string
          x-spec-enum-id: 936cd3ecceef78fd
        language:
          enum:
          - ko
          - en
          type: string
          x-spec-enum-id: 982cbca4df9558bd
        notifyLikes:
          type: boolean
        notifyMatches:
          type: boolean
        notifyMessages:
          type: boolean
        notifyComments:
          type: boolean
        notifyMeetups:
          type: boolean
        status:
          enum:
          - onboarding
          - analyzing
          - active
          - suspended
          - deleted
          type: string
          x-spec-enum-id: 3bbfa487954234d6
        birthYear:
          type: integer
        neighborhoodCode:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        hasBasicInfo:
          type: boolean
        consents:
          type: array
          items:
            enum:
            - terms
            - privacy
            - voice
            - location
            type: string
            x-spec-enum-id: f1e3ea9a1813d643
          readOnly: true
        suspensionReason:
          type: string
      required:
      - ageBand
      - birthYear
      - consents
      - fontScale
      - gender
      - hasBasicInfo
      - id
      - language
      - lat
      - lng
      - meetPreference
      - neighborhoodCode
      - neighborhoodName
      - nickname
      - notifyComments
      - notifyLikes
      - notifyMatches
      - notifyMeetups
      - notifyMessages
      - photo
      - status
      - suspensionReason
    PatchedMeUpdateRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and are camelCase on the wire.

        DRF looks up `validate_<field>` by the wire name, so use `validators` or `validate` instead.
      properties:
        meetPreference:
          enum:
          - everyone
          - female
          - male
          type: string
          x-spec-enum-id: 29042f7bc102449a
        fontScale:
          enum:
          - large
          - extra_large
          type: string
          x-spec-enum-id: 936cd3ecceef78fd
        language:
          enum:
          - ko
          - en
          type: string
          x-spec-enum-id: 982cbca4df9558bd
        notifyLikes:
          type: boolean
        notifyMatches:
          type: boolean
        notifyMessages:
          type: boolean
        notifyComments:
          type: boolean
        notifyMeetups:
          type: boolean
        nickname:
          type: string
          minLength: 1
          description: At most 12 graphemes.
        gender:
          enum:
          - female
          - male
          type: string
          x-spec-enum-id: d6713b157e7b4bdf
        photoId:
          type: string
          format: uuid
        neighborhoodCode:
          type: string
          pattern: ^\d{10}$
          example: '1138052000'
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          description: The device position; without it, the neighborhood's centroid.
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
    Photo:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and are camelCase on the wire.

        DRF looks up `validate_<field>` by the wire name, so use `validators` or `validate` instead.
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          description: Signed; relative to the API address.
          readOnly: true
        thumbnailUrl:
          type: string
          description: Signed; relative to the API address.
          readOnly: true
        width:
          type: integer
        height:
          type: integer
        blurhash:
          type: string
      required:
      - blurhash
      - height
      - id
      - thumbnailUrl
      - url
      - width
    RefreshRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and are camelCase on the wire.

        DRF looks up `validate_<field>` by the wire name, so use `validators` or `validate` instead.
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refreshToken
    ServiceInfo:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and are camelCase on the wire.

        DRF looks up `validate_<field>` by the wire name, so use `validators` or `validate` instead.
      properties:
        operatorName:
          type: string
        contactEmail:
          type: string
          format: email
      required:
      - contactEmail
      - operatorName
    SignInResult:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and are camelCase on the wire.

        DRF looks up `validate_<field>` by the wire name, so use `validators` or `validate` instead.
      properties:
        tokens:
          allOf:
          - $ref: '#/components/schemas/TokenPair'
          nullable: true
        signupToken:
          type: string
          nullable: true
          description: Set instead of `tokens` when Kakao gave no birth year.
      required:
      - signupToken
      - tokens
    SignUpRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and are camelCase on the wire.

        DRF looks up `validate_<field>` by the wire name, so use `validators` or `validate` instead.
      properties:
        signupToken:
          type: string
          minLength: 1
          maxLength: 1000
        birthYear:
          type: integer
      required:
      - birthYear
      - signupToken
    TokenPair:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and are camelCase on the wire.

        DRF looks up `validate_<field>` by the wire name, so use `validators` or `validate` instead.
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
    UploadRequest:
      type: object
      description: |-
        Fields are declared and validated in snake_case, and are camelCase on the wire.

        DRF looks up `validate_<field>` by the wire name, so use `validators` or `validate` instead.
      properties:
        file:
          type: string
          format: binary
        kind:
          enum:
          - photo
          - audio
          type: string
          x-spec-enum-id: 67176fc1a2e7bf3d
      required:
      - file
      - kind
    UploadedMedia:
      oneOf:
      - $ref: '#/components/schemas/Photo'
      - $ref: '#/components/schemas/Audio'
    ApiError:
      type: object
      properties:
        code:
          type: string
          description: Stable identifier, such as `club_full`.
        message:
          type: string
          description: Technical English; not for display.
        fields:
          type: object
          additionalProperties:
            type: string
          description: The error code of each invalid field.
        details:
          type: object
          additionalProperties:
            type: string
      required:
      - code
      - message
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Failure:
      description: The request was refused or failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ApiError'
