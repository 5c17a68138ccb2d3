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
  /blocks:
    get:
      operationId: listBlocks
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: '`nextCursor` of the previous page.'
      tags:
      - blocks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockPage'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: blockMember
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      tags:
      - blocks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BlockCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Block'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /blocks/{userId}:
    delete:
      operationId: unblockMember
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /boards/unread:
    get:
      operationId: listUnreadBoards
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      tags:
      - boards
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadBoards'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /chats:
    get:
      operationId: listChats
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: '`nextCursor` of the previous page.'
      tags:
      - chats
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatPage'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /chats/{channelId}:
    get:
      operationId: getChat
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - chats
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Chat'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: dismissChat
      description: Removes an ended chat from the caller's list.
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - chats
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /chats/{channelId}/messages:
    get:
      operationId: listMessages
      description: Returns the newest messages, older ones with `before`, or missed
        ones with `after`.
      parameters:
      - in: query
        name: after
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
        description: Returns the oldest messages after this one.
      - in: query
        name: before
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
        description: Returns the newest messages before this one.
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - chats
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessageRange'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /chats/{channelId}/read:
    put:
      operationId: markChatRead
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: channelId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - chats
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadMarkRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /clubs:
    get:
      operationId: searchClubs
      description: Nearest first. `search` matches the name, neighborhood and description.
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - hiking
          - exercise
          - volunteering
          - self_development
          - hobby
          - social
          type: string
          x-spec-enum-id: 96f6411cecac29fb
          minLength: 1
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: '`nextCursor` of the previous page.'
      - in: query
        name: radiusKm
        schema:
          type: integer
          maximum: 500
          minimum: 1
          default: 10
      - in: query
        name: search
        schema:
          type: string
        description: At most 30 graphemes.
      tags:
      - clubs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubSummaryPage'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createClub
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      tags:
      - clubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClubCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /clubs/{clubId}:
    get:
      operationId: getClub
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateClub
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedClubUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /clubs/{clubId}/board:
    get:
      operationId: getBoard
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Board'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /clubs/{clubId}/board/visit:
    put:
      operationId: recordBoardVisit
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BoardVisitRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /clubs/{clubId}/close:
    post:
      operationId: closeClub
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /clubs/{clubId}/host:
    post:
      operationId: transferClubHost
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HostTransferRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /clubs/{clubId}/join:
    post:
      operationId: joinClub
      description: Refuses with 409 `club_full`, 409 `club_limit_reached` or 403 `removed_from_club`.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Club'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /clubs/{clubId}/leave:
    post:
      operationId: leaveClub
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /clubs/{clubId}/meetups:
    get:
      operationId: listClubMeetups
      description: Upcoming meetups soonest first, or past ones latest first.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: '`nextCursor` of the previous page.'
      - in: query
        name: period
        schema:
          enum:
          - upcoming
          - past
          type: string
          x-spec-enum-id: c7c05d5a0e6c24a9
          default: upcoming
          minLength: 1
      tags:
      - clubs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeetupPage'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createMeetup
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MeetupCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meetup'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /clubs/{clubId}/members:
    get:
      operationId: listClubMembers
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: '`nextCursor` of the previous page.'
      tags:
      - clubs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubMemberPage'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /clubs/{clubId}/members/{userId}:
    delete:
      operationId: removeClubMember
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /clubs/{clubId}/photos:
    get:
      operationId: listAlbumPhotos
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: '`nextCursor` of the previous page.'
      tags:
      - clubs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlbumPhotoPage'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createAlbumPhoto
      description: Adds an upload to the album. Sending the same `mediaId` again adds
        nothing.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlbumPhotoCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlbumPhoto'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /clubs/{clubId}/posts:
    get:
      operationId: listPosts
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: '`nextCursor` of the previous page.'
      - in: query
        name: search
        schema:
          type: string
        description: At most 50 graphemes.
      tags:
      - clubs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createPost
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /clubs/{clubId}/removals:
    get:
      operationId: listClubRemovals
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: '`nextCursor` of the previous page.'
      tags:
      - clubs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubRemovalPage'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /clubs/{clubId}/removals/{userId}:
    delete:
      operationId: allowClubRejoin
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clubs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /clubs/{clubId}/roster:
    get:
      operationId: listClubRoster
      description: For the host. It includes blocked members, so that they can be
        removed.
      parameters:
      - in: path
        name: clubId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: '`nextCursor` of the previous page.'
      tags:
      - clubs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClubMemberPage'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /comments/{commentId}:
    put:
      operationId: updateComment
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: commentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - comments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentBodyRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteComment
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: commentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - comments
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /devices:
    post:
      operationId: registerDevice
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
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
  /keywords:
    get:
      operationId: getVocabulary
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      tags:
      - keywords
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vocabulary'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /likes:
    post:
      operationId: createLike
      description: Answers 429 `like_limit_reached` past the daily limit, and 409
        `match_ended`.
      tags:
      - likes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LikeCreationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LikeResult'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /likes/received:
    get:
      operationId: listReceivedLikes
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: '`nextCursor` of the previous page.'
      tags:
      - likes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LikePage'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /likes/received/seen:
    post:
      operationId: markLikesSeen
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      tags:
      - likes
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /likes/sent:
    get:
      operationId: listSentLikes
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: '`nextCursor` of the previous page.'
      tags:
      - likes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LikePage'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /matches:
    get:
      operationId: listMatches
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: '`nextCursor` of the previous page.'
      tags:
      - matches
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchPage'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /matches/{matchId}:
    delete:
      operationId: leaveMatch
      description: Leaves the match chat, which ends the match for good.
      parameters:
      - in: path
        name: matchId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - matches
      security:
      - jwtAuth: []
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
    delete:
      operationId: deleteMe
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /me/clubs:
    get:
      operationId: listJoinedClubs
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
                type: array
                items:
                  $ref: '#/components/schemas/ClubSummary'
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
  /me/meetups:
    get:
      operationId: listAttendingMeetups
      description: The open and full meetups that the caller attends, soonest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: '`nextCursor` of the previous page.'
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeetupPage'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /me/voice:
    get:
      operationId: getVoiceState
      description: The views of a member's own introduction. Each answers with the
        resulting state.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoiceState'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /me/voice/keywords:
    put:
      operationId: updateKeywords
      description: The views of a member's own introduction. Each answers with the
        resulting state.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/KeywordSelectionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoiceState'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /me/voice/recording:
    post:
      operationId: submitRecording
      description: The views of a member's own introduction. Each answers with the
        resulting state.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordingSubmissionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoiceState'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: discardRecording
      description: The views of a member's own introduction. Each answers with the
        resulting state.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoiceState'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /me/voice/recording/confirm:
    post:
      operationId: confirmRecording
      description: The views of a member's own introduction. Each answers with the
        resulting state.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordingConfirmationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoiceState'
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
  /meetups/{meetupId}:
    get:
      operationId: getMeetup
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: meetupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetups
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meetup'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateMeetup
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: meetupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMeetupUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meetup'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /meetups/{meetupId}/attend:
    post:
      operationId: attendMeetup
      description: Refuses with 409 `meetup_full`, `meetup_past` or `meetup_cancelled`.
      parameters:
      - in: path
        name: meetupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetups
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meetup'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: cancelAttendance
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: meetupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetups
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meetup'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /meetups/{meetupId}/attendees:
    get:
      operationId: listMeetupAttendees
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: '`nextCursor` of the previous page.'
      - in: path
        name: meetupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetups
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendeePage'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /meetups/{meetupId}/cancel:
    post:
      operationId: cancelMeetup
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: meetupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetups
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meetup'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /meetups/{meetupId}/seat-request:
    post:
      operationId: requestSeat
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: meetupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetups
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meetup'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: withdrawSeatRequest
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: meetupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetups
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meetup'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /notices:
    get:
      operationId: listNotices
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: '`nextCursor` of the previous page.'
      tags:
      - notices
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NoticePage'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /notices/{noticeId}/read:
    put:
      operationId: markNoticeRead
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: noticeId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notices
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /notices/read:
    post:
      operationId: markNoticesRead
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      tags:
      - notices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoticesReadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /photos/{photoId}:
    delete:
      operationId: deleteAlbumPhoto
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /photos/{photoId}/caption:
    put:
      operationId: updateCaption
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CaptionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlbumPhoto'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /posts/{postId}:
    get:
      operationId: getPost
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: updatePost
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostContentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deletePost
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /posts/{postId}/comments:
    get:
      operationId: listComments
      description: Lists comments from the oldest, each followed by its replies.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: '`nextCursor` of the previous page.'
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommentPage'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createComment
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /posts/{postId}/heart:
    put:
      operationId: sendPostHeart
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: withdrawPostHeart
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /posts/{postId}/hearts:
    get:
      operationId: listPostHearts
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: '`nextCursor` of the previous page.'
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostHeartPage'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /posts/{postId}/pin:
    put:
      operationId: pinPost
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: unpinPost
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /ready:
    get:
      operationId: getReadiness
      description: Answers 204 while PostgreSQL and Redis answer, and 503 otherwise.
      tags:
      - ready
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /recommendations:
    get:
      operationId: listRecommendations
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      tags:
      - recommendations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecommendationList'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /recommendations/{userId}/pass:
    post:
      operationId: passRecommendation
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recommendations
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: undoPass
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recommendations
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /recommendations/{userId}/shown:
    post:
      operationId: markRecommendationShown
      description: Records that the card is on top of the stack.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recommendations
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Failure'
  /reports:
    post:
      operationId: createReport
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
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
  /socket-tickets:
    post:
      operationId: createSocketTicket
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      tags:
      - socket-tickets
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SocketTicket'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
  /users/{userId}:
    get:
      operationId: getProfile
      description: A view for signed-in members; active ones only, unless `permission_classes`
        differs.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileDetail'
          description: ''
        default:
          $ref: '#/components/responses/Failure'
components:
  schemas:
    AgeBand:
      type: object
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
    AlbumPhoto:
      type: object
      properties:
        id:
          type: string
          format: uuid
        photo:
          $ref: '#/components/schemas/Photo'
        uploader:
          allOf:
          - $ref: '#/components/schemas/Member'
          nullable: true
          description: Null for a deleted member.
        caption:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - caption
      - createdAt
      - id
      - photo
      - uploader
    AlbumPhotoCreateRequest:
      type: object
      properties:
        mediaId:
          type: string
          format: uuid
          description: One of the caller's photo uploads.
      required:
      - mediaId
    AlbumPhotoPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AlbumPhoto'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Attendee:
      type: object
      properties:
        member:
          $ref: '#/components/schemas/Member'
      required:
      - member
    AttendeePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Attendee'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Audio:
      type: object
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
    Block:
      type: object
      properties:
        member:
          $ref: '#/components/schemas/Member'
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - member
    BlockCreateRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    BlockPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Block'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Board:
      type: object
      properties:
        pinnedPosts:
          type: array
          items:
            $ref: '#/components/schemas/PinnedPost'
        seenUntil:
          type: string
          format: date-time
          description: Other members' later posts are new.
      required:
      - pinnedPosts
      - seenUntil
    BoardVisitRequest:
      type: object
      properties:
        seenUntil:
          type: string
          format: date-time
          description: '`createdAt` of the newest post shown.'
      required:
      - seenUntil
    CaptionRequest:
      type: object
      properties:
        caption:
          type: string
          description: At most 200 graphemes.
      required:
      - caption
    Chat:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - match
          - club
          type: string
          x-spec-enum-id: b2236be7e1396142
        subjectId:
          type: string
          format: uuid
          description: The match or club.
        title:
          type: string
          description: The club's name.
        clubCategory:
          type: string
        cover:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
        partner:
          allOf:
          - $ref: '#/components/schemas/Member'
          nullable: true
        sharedKeywords:
          type: array
          items:
            $ref: '#/components/schemas/SharedKeyword'
        isClosed:
          type: boolean
        lastActivityAt:
          type: string
          format: date-time
        lastMessage:
          allOf:
          - $ref: '#/components/schemas/MessagePreview'
          nullable: true
        unreadCount:
          type: integer
          description: At most 100.
        readSequence:
          type: integer
        partnerReadSequence:
          type: integer
      required:
      - clubCategory
      - cover
      - id
      - isClosed
      - kind
      - lastActivityAt
      - lastMessage
      - partner
      - partnerReadSequence
      - readSequence
      - sharedKeywords
      - subjectId
      - title
      - unreadCount
    ChatPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Chat'
        nextCursor:
          type: string
          nullable: true
        laterUnreadCount:
          type: integer
          description: Unread messages on the later pages.
      required:
      - laterUnreadCount
      - nextCursor
      - results
    ChatRead:
      type: object
      properties:
        channelId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        sequence:
          type: integer
      required:
      - channelId
      - sequence
      - userId
    ChatReference:
      type: object
      properties:
        channelId:
          type: string
          format: uuid
      required:
      - channelId
    ClientEvents:
      type: object
      properties:
        message.send:
          $ref: '#/components/schemas/MessageSend'
      required:
      - message.send
    Club:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        category:
          enum:
          - hiking
          - exercise
          - volunteering
          - self_development
          - hobby
          - social
          type: string
          x-spec-enum-id: 96f6411cecac29fb
        neighborhoodName:
          type: string
        cover:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
          description: Null for the category's default cover.
        memberCount:
          type: integer
        memberLimit:
          type: integer
        distanceKm:
          type: number
          format: double
          readOnly: true
        role:
          enum:
          - host
          - member
          - null
          type: string
          x-spec-enum-id: 4eed8732cbd10d05
          nullable: true
          readOnly: true
          description: The viewer's; null for a non-member.
        matchingKeyword:
          allOf:
          - $ref: '#/components/schemas/Keyword'
          nullable: true
          readOnly: true
        description:
          type: string
        neighborhoodCode:
          type: string
        lat:
          type: number
          format: double
          description: Of the neighborhood's centroid.
        lng:
          type: number
          format: double
        isHidden:
          type: boolean
          description: Reported; only its members can open it.
        createdAt:
          type: string
          format: date-time
        chatChannelId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
          description: Null for a non-member.
        isRemoved:
          type: boolean
          readOnly: true
          description: The viewer may not rejoin.
        memberPreviews:
          type: array
          items:
            $ref: '#/components/schemas/ClubMember'
          readOnly: true
          description: The first visible members, starting with the host.
      required:
      - category
      - chatChannelId
      - cover
      - createdAt
      - description
      - distanceKm
      - id
      - isHidden
      - isRemoved
      - lat
      - lng
      - matchingKeyword
      - memberCount
      - memberLimit
      - memberPreviews
      - name
      - neighborhoodCode
      - neighborhoodName
      - role
    ClubCreateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          description: At most 30 graphemes.
        category:
          enum:
          - hiking
          - exercise
          - volunteering
          - self_development
          - hobby
          - social
          type: string
          x-spec-enum-id: 96f6411cecac29fb
        neighborhoodCode:
          type: string
          pattern: ^\d{10}$
          example: '1138052000'
        description:
          type: string
          description: At most 1000 graphemes.
        coverId:
          type: string
          format: uuid
          nullable: true
        memberLimit:
          type: integer
          maximum: 300
          minimum: 2
        id:
          type: string
          format: uuid
          description: Client-generated; a retry reuses it.
      required:
      - category
      - id
      - memberLimit
      - name
      - neighborhoodCode
    ClubEvent:
      type: object
      properties:
        clubId:
          type: string
          format: uuid
      required:
      - clubId
    ClubMember:
      type: object
      properties:
        member:
          $ref: '#/components/schemas/Member'
        role:
          enum:
          - host
          - member
          type: string
          x-spec-enum-id: 4eed8732cbd10d05
        joinedAt:
          type: string
          format: date-time
      required:
      - joinedAt
      - member
      - role
    ClubMemberPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ClubMember'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    ClubRemoval:
      type: object
      properties:
        member:
          $ref: '#/components/schemas/Member'
        removedAt:
          type: string
          format: date-time
      required:
      - member
      - removedAt
    ClubRemovalPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ClubRemoval'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    ClubSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        category:
          enum:
          - hiking
          - exercise
          - volunteering
          - self_development
          - hobby
          - social
          type: string
          x-spec-enum-id: 96f6411cecac29fb
        neighborhoodName:
          type: string
        cover:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
          description: Null for the category's default cover.
        memberCount:
          type: integer
        memberLimit:
          type: integer
        distanceKm:
          type: number
          format: double
          readOnly: true
        role:
          enum:
          - host
          - member
          - null
          type: string
          x-spec-enum-id: 4eed8732cbd10d05
          nullable: true
          readOnly: true
          description: The viewer's; null for a non-member.
        matchingKeyword:
          allOf:
          - $ref: '#/components/schemas/Keyword'
          nullable: true
          readOnly: true
      required:
      - category
      - cover
      - distanceKm
      - id
      - matchingKeyword
      - memberCount
      - memberLimit
      - name
      - neighborhoodName
      - role
    ClubSummaryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ClubSummary'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Comment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        parentId:
          type: string
          format: uuid
          nullable: true
          description: Set on a reply.
        author:
          allOf:
          - $ref: '#/components/schemas/Member'
          nullable: true
          description: Null for a deleted member or comment.
        body:
          type: string
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
          nullable: true
        isDeleted:
          type: boolean
          description: An empty row that precedes its replies.
      required:
      - author
      - body
      - createdAt
      - editedAt
      - id
      - isDeleted
      - parentId
    CommentBodyRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          description: At most 500 graphemes.
      required:
      - body
    CommentCreateRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          description: At most 500 graphemes.
        id:
          type: string
          format: uuid
          description: Client-generated; a retry reuses it.
        parentId:
          type: string
          format: uuid
          nullable: true
          description: The comment or reply that this one answers.
      required:
      - body
      - id
    CommentPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    ConsentsRequest:
      type: object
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
    DeviceRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 255
        platform:
          enum:
          - ios
          - android
          - web
          type: string
          x-spec-enum-id: c92d6aedd2d290ba
      required:
      - platform
      - token
    ExtractedKeyword:
      type: object
      properties:
        keyword:
          $ref: '#/components/schemas/Keyword'
        side:
          enum:
          - self
          - ideal
          type: string
          x-spec-enum-id: 4b12b40116e5396a
        start:
          type: integer
          description: Index of the first code point in the transcript.
        end:
          type: integer
          description: Index after the last code point.
      required:
      - end
      - keyword
      - side
      - start
    HostTransferRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    KakaoSignInRequest:
      type: object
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
    Keyword:
      type: object
      description: A keyword with its labels. The instance is a keyword id.
      properties:
        id:
          type: string
        labelKo:
          type: string
        labelEn:
          type: string
      required:
      - id
      - labelEn
      - labelKo
    KeywordSelectionRequest:
      type: object
      properties:
        selfKeywords:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 10
        idealKeywords:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 10
      required:
      - idealKeywords
      - selfKeywords
    Like:
      type: object
      properties:
        profile:
          allOf:
          - $ref: '#/components/schemas/ProfileSummary'
          description: The other member.
        createdAt:
          type: string
          format: date-time
        isNew:
          type: boolean
          description: Received and not seen yet.
      required:
      - createdAt
      - isNew
      - profile
    LikeCreationRequest:
      type: object
      properties:
        toId:
          type: string
          format: uuid
      required:
      - toId
    LikePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Like'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    LikeResult:
      type: object
      properties:
        match:
          allOf:
          - $ref: '#/components/schemas/Match'
          nullable: true
          description: Set when the Like is mutual.
        remainingLikeCount:
          type: integer
      required:
      - match
      - remainingLikeCount
    Match:
      type: object
      properties:
        id:
          type: string
          format: uuid
        channelId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        profile:
          allOf:
          - $ref: '#/components/schemas/ProfileSummary'
          description: The other member.
        lastMessage:
          allOf:
          - $ref: '#/components/schemas/MessagePreview'
          nullable: true
        unreadCount:
          type: integer
      required:
      - channelId
      - createdAt
      - id
      - lastMessage
      - profile
      - unreadCount
    MatchPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Match'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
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
    Meetup:
      type: object
      description: Needs a row of `select_meetups_for_display`, and `viewer` in its
        context.
      properties:
        id:
          type: string
          format: uuid
        clubId:
          type: string
          format: uuid
        clubName:
          type: string
        kind:
          enum:
          - regular
          - impromptu
          type: string
          x-spec-enum-id: cd505befc9bbce04
        title:
          type: string
        startsAt:
          type: string
          format: date-time
        placeName:
          type: string
        lat:
          type: number
          format: double
          nullable: true
          description: Null when no pin was placed.
        lng:
          type: number
          format: double
          nullable: true
        costKrw:
          type: integer
        capacity:
          type: integer
        attendeeCount:
          type: integer
        attendeePreviews:
          type: array
          items:
            $ref: '#/components/schemas/Attendee'
        state:
          enum:
          - open
          - full
          - past
          - cancelled
          type: string
          x-spec-enum-id: e40dd9bb142e7c7f
        isAttending:
          type: boolean
        hasSeatRequest:
          type: boolean
        canEdit:
          type: boolean
          readOnly: true
          description: The viewer is the host or creator.
      required:
      - attendeeCount
      - attendeePreviews
      - canEdit
      - capacity
      - clubId
      - clubName
      - costKrw
      - hasSeatRequest
      - id
      - isAttending
      - kind
      - lat
      - lng
      - placeName
      - startsAt
      - state
      - title
    MeetupCreateRequest:
      type: object
      properties:
        kind:
          enum:
          - regular
          - impromptu
          type: string
          x-spec-enum-id: cd505befc9bbce04
        title:
          type: string
          minLength: 1
          description: At most 40 graphemes.
        startsAt:
          type: string
          format: date-time
          description: Without an offset, it is read as Korean time.
        placeName:
          type: string
          minLength: 1
          description: At most 60 graphemes.
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        costKrw:
          type: integer
          maximum: 10000000
          minimum: 0
        capacity:
          type: integer
          maximum: 300
          minimum: 1
        id:
          type: string
          format: uuid
          description: Client-generated; a retry reuses it.
      required:
      - capacity
      - costKrw
      - id
      - kind
      - placeName
      - startsAt
      - title
    MeetupEvent:
      type: object
      properties:
        meetupId:
          type: string
          format: uuid
        clubId:
          type: string
          format: uuid
        title:
          type: string
      required:
      - clubId
      - meetupId
      - title
    MeetupPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Meetup'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Member:
      type: object
      description: All that other members learn of a member. Needs `select_related("photo")`.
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
      required:
      - ageBand
      - gender
      - id
      - neighborhoodName
      - nickname
      - photo
    MemberEvent:
      type: object
      properties:
        userId:
          type: string
          format: uuid
          description: The other member.
      required:
      - userId
    Message:
      type: object
      description: A message. Its sender never receives its `scamWarning`.
      properties:
        id:
          type: string
          format: uuid
        sequence:
          type: integer
        senderId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - text
          - photo
          - voice
          type: string
          x-spec-enum-id: 904a58a45fbc130f
        body:
          type: string
        isRemoved:
          type: boolean
        sentAt:
          type: string
          format: date-time
        channelId:
          type: string
          format: uuid
        sender:
          allOf:
          - $ref: '#/components/schemas/Member'
          nullable: true
        photo:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
        audio:
          allOf:
          - $ref: '#/components/schemas/Audio'
          nullable: true
        scamWarning:
          enum:
          - bank_account
          - money_request
          - link
          - messenger_id
          - null
          type: string
          x-spec-enum-id: 6b440109f9fa8d89
          nullable: true
          readOnly: true
      required:
      - audio
      - body
      - channelId
      - id
      - isRemoved
      - kind
      - photo
      - scamWarning
      - sender
      - senderId
      - sentAt
      - sequence
    MessagePreview:
      type: object
      description: The last message of a chat.
      properties:
        id:
          type: string
          format: uuid
        sequence:
          type: integer
        senderId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - text
          - photo
          - voice
          type: string
          x-spec-enum-id: 904a58a45fbc130f
        body:
          type: string
        isRemoved:
          type: boolean
        sentAt:
          type: string
          format: date-time
        senderNickname:
          type: string
          nullable: true
      required:
      - body
      - id
      - isRemoved
      - kind
      - senderId
      - senderNickname
      - sentAt
      - sequence
    MessageRange:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
          description: In ascending order of `sequence`.
        hasMore:
          type: boolean
          description: More messages lie in the direction of paging.
        lastSequence:
          type: integer
          description: Of the channel, hidden messages included.
      required:
      - hasMore
      - lastSequence
      - results
    MessageSend:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: Becomes the message's id. A repeated id is acknowledged, and
            stored once.
        channelId:
          type: string
          format: uuid
        kind:
          enum:
          - text
          - photo
          - voice
          type: string
          x-spec-enum-id: 904a58a45fbc130f
        body:
          type: string
          default: ''
          description: At most 2000 graphemes.
        mediaUrl:
          type: string
          nullable: true
      required:
      - channelId
      - kind
    NewMessage:
      type: object
      description: A message. Its sender never receives its `scamWarning`.
      properties:
        id:
          type: string
          format: uuid
        sequence:
          type: integer
        senderId:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - text
          - photo
          - voice
          type: string
          x-spec-enum-id: 904a58a45fbc130f
        body:
          type: string
        isRemoved:
          type: boolean
        sentAt:
          type: string
          format: date-time
        channelId:
          type: string
          format: uuid
        sender:
          allOf:
          - $ref: '#/components/schemas/Member'
          nullable: true
        photo:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
        audio:
          allOf:
          - $ref: '#/components/schemas/Audio'
          nullable: true
        scamWarning:
          enum:
          - bank_account
          - money_request
          - link
          - messenger_id
          - null
          type: string
          x-spec-enum-id: 6b440109f9fa8d89
          nullable: true
          readOnly: true
        shouldNotify:
          type: boolean
          description: The recipient's message switch. False for the sender.
      required:
      - audio
      - body
      - channelId
      - id
      - isRemoved
      - kind
      - photo
      - scamWarning
      - sender
      - senderId
      - sentAt
      - sequence
      - shouldNotify
    Notice:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - like
          - match
          - message
          - comment
          - meetup_cancelled
          - meetup_changed
          - meetup_seat_open
          - club_host
          - report_actioned
          - report_dismissed
          - profile_removed
          - message_removed
          - post_removed
          - comment_removed
          - photo_removed
          - club_removed
          type: string
          x-spec-enum-id: 45e8ce9583b2844b
        actor:
          allOf:
          - $ref: '#/components/schemas/NoticeActor'
          nullable: true
        subjectId:
          type: string
          format: uuid
        subjectTitle:
          type: string
        isRead:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - actor
      - createdAt
      - id
      - isRead
      - kind
      - subjectId
      - subjectTitle
    NoticeActor:
      type: object
      properties:
        id:
          type: string
          format: uuid
        nickname:
          type: string
      required:
      - id
      - nickname
    NoticePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notice'
        nextCursor:
          type: string
          nullable: true
        unreadCount:
          type: integer
          description: Over all pages.
      required:
      - nextCursor
      - results
      - unreadCount
    NoticesReadRequest:
      type: object
      properties:
        until:
          type: string
          format: date-time
          description: '`createdAt` of the newest notice that was seen.'
      required:
      - until
    PatchedClubUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          description: At most 30 graphemes.
        category:
          enum:
          - hiking
          - exercise
          - volunteering
          - self_development
          - hobby
          - social
          type: string
          x-spec-enum-id: 96f6411cecac29fb
        neighborhoodCode:
          type: string
          pattern: ^\d{10}$
          example: '1138052000'
        description:
          type: string
          description: At most 1000 graphemes.
        coverId:
          type: string
          format: uuid
          nullable: true
        memberLimit:
          type: integer
          maximum: 300
          minimum: 2
    PatchedMeUpdateRequest:
      type: object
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
    PatchedMeetupUpdateRequest:
      type: object
      properties:
        kind:
          enum:
          - regular
          - impromptu
          type: string
          x-spec-enum-id: cd505befc9bbce04
        title:
          type: string
          minLength: 1
          description: At most 40 graphemes.
        startsAt:
          type: string
          format: date-time
          description: Without an offset, it is read as Korean time.
        placeName:
          type: string
          minLength: 1
          description: At most 60 graphemes.
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        costKrw:
          type: integer
          maximum: 10000000
          minimum: 0
        capacity:
          type: integer
          maximum: 300
          minimum: 1
    Photo:
      type: object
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
    PinnedPost:
      type: object
      properties:
        id:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
          nullable: true
        body:
          type: string
      required:
      - authorId
      - body
      - id
    Post:
      type: object
      description: A post with the counts that the viewer can see.
      properties:
        id:
          type: string
          format: uuid
        club:
          $ref: '#/components/schemas/PostClub'
        author:
          allOf:
          - $ref: '#/components/schemas/Member'
          nullable: true
          description: Null for a deleted member.
        body:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
          nullable: true
        isPinned:
          type: boolean
        commentCount:
          type: integer
        heartCount:
          type: integer
        hasHeart:
          type: boolean
          description: Whether the viewer sent a heart.
      required:
      - author
      - body
      - club
      - commentCount
      - createdAt
      - editedAt
      - hasHeart
      - heartCount
      - id
      - isPinned
      - photos
    PostClub:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        hostId:
          type: string
          format: uuid
          nullable: true
      required:
      - hostId
      - id
      - name
    PostContentRequest:
      type: object
      properties:
        body:
          type: string
          description: At most 2000 graphemes.
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
        addToAlbum:
          type: boolean
          default: false
      required:
      - body
    PostCreateRequest:
      type: object
      properties:
        body:
          type: string
          description: At most 2000 graphemes.
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
        addToAlbum:
          type: boolean
          default: false
        id:
          type: string
          format: uuid
          description: Client-generated; a retry reuses it.
      required:
      - body
      - id
    PostHeart:
      type: object
      properties:
        id:
          type: string
          format: uuid
        member:
          $ref: '#/components/schemas/Member'
      required:
      - id
      - member
    PostHeartPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PostHeart'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PostPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Post'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Profile:
      type: object
      properties:
        member:
          $ref: '#/components/schemas/Member'
        selfKeywords:
          type: array
          items:
            $ref: '#/components/schemas/Keyword'
        idealKeywords:
          type: array
          items:
            $ref: '#/components/schemas/Keyword'
        sharedKeywordIds:
          type: array
          items:
            type: string
          description: Named by the viewer too, on either side.
        audio:
          $ref: '#/components/schemas/Audio'
      required:
      - audio
      - idealKeywords
      - member
      - selfKeywords
      - sharedKeywordIds
    ProfileDetail:
      type: object
      properties:
        profile:
          $ref: '#/components/schemas/Profile'
        reasons:
          type: array
          items:
            $ref: '#/components/schemas/Reason'
        relation:
          enum:
          - self
          - none
          - like_sent
          - like_received
          - matched
          - ended
          type: string
          x-spec-enum-id: ac7079ecddc22b49
        channelId:
          type: string
          format: uuid
          nullable: true
          description: Set while the two are matched.
      required:
      - channelId
      - profile
      - reasons
      - relation
    ProfileSummary:
      type: object
      properties:
        member:
          $ref: '#/components/schemas/Member'
        selfKeywords:
          type: array
          items:
            $ref: '#/components/schemas/Keyword'
        idealKeywords:
          type: array
          items:
            $ref: '#/components/schemas/Keyword'
        sharedKeywordIds:
          type: array
          items:
            type: string
          description: Named by the viewer too, on either side.
      required:
      - idealKeywords
      - member
      - selfKeywords
      - sharedKeywordIds
    ReadMarkRequest:
      type: object
      properties:
        sequence:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - sequence
    Reason:
      type: object
      properties:
        kind:
          enum:
          - shared_interest
          - shared_trait
          - fits_viewer_ideal
          - fits_member_ideal
          - shared_ideal
          type: string
          x-spec-enum-id: 081da20bf3bd98df
        keywords:
          type: array
          items:
            $ref: '#/components/schemas/Keyword'
      required:
      - keywords
      - kind
    Recommendation:
      type: object
      properties:
        profile:
          $ref: '#/components/schemas/Profile'
        score:
          type: number
          format: double
        action:
          enum:
          - none
          - like
          - pass
          type: string
          x-spec-enum-id: 067527a229b1ad35
        isShown:
          type: boolean
      required:
      - action
      - isShown
      - profile
      - score
    RecommendationList:
      type: object
      properties:
        date:
          type: string
          format: date
          description: In Asia/Seoul.
        results:
          type: array
          items:
            $ref: '#/components/schemas/Recommendation'
          description: In stack order, decided cards too.
        remainingLikeCount:
          type: integer
      required:
      - date
      - remainingLikeCount
      - results
    RecordingConfirmationRequest:
      type: object
      properties:
        selfKeywords:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 10
        idealKeywords:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 10
        audioId:
          type: string
          format: uuid
          description: The audio of the recording that was reviewed.
      required:
      - audioId
      - idealKeywords
      - selfKeywords
    RecordingSubmissionRequest:
      type: object
      properties:
        audioId:
          type: string
          format: uuid
        language:
          enum:
          - ko
          - en
          type: string
          x-spec-enum-id: 982cbca4df9558bd
      required:
      - audioId
      - language
    RefreshRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refreshToken
    Report:
      type: object
      properties:
        id:
          type: string
          format: uuid
        state:
          enum:
          - open
          - actioned
          - dismissed
          type: string
          x-spec-enum-id: ea4e43900113df92
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - state
    ReportCreateRequest:
      type: object
      properties:
        context:
          enum:
          - profile
          - chat
          - post
          - comment
          - photo
          - club
          type: string
          x-spec-enum-id: 622cf5ab47ad9d6c
        targetRef:
          type: string
          format: uuid
          description: 'By `context`: the id of a user, message, post, comment, album
            photo or club.'
        reason:
          enum:
          - money_request
          - harassment
          - sexual_content
          - fake_profile
          - spam
          - other
          type: string
          x-spec-enum-id: 3526b71d63ab0651
        note:
          type: string
          description: At most 500 graphemes.
      required:
      - context
      - reason
      - targetRef
    ServerEvents:
      type: object
      properties:
        chat.changed:
          $ref: '#/components/schemas/ChatReference'
        chat.read:
          $ref: '#/components/schemas/ChatRead'
        club.left:
          $ref: '#/components/schemas/ClubEvent'
        error:
          $ref: '#/components/schemas/SocketError'
        history.changed:
          $ref: '#/components/schemas/ChatReference'
        like.received:
          $ref: '#/components/schemas/MemberEvent'
        match.created:
          $ref: '#/components/schemas/Match'
        match.ended:
          $ref: '#/components/schemas/MemberEvent'
        meetup.cancelled:
          $ref: '#/components/schemas/MeetupEvent'
        meetup.updated:
          $ref: '#/components/schemas/MeetupEvent'
        message.ack:
          $ref: '#/components/schemas/Message'
        message.new:
          $ref: '#/components/schemas/NewMessage'
        notice.new:
          $ref: '#/components/schemas/Notice'
      required:
      - chat.changed
      - chat.read
      - club.left
      - error
      - history.changed
      - like.received
      - match.created
      - match.ended
      - meetup.cancelled
      - meetup.updated
      - message.ack
      - message.new
      - notice.new
    ServiceInfo:
      type: object
      properties:
        operatorName:
          type: string
        contactEmail:
          type: string
          format: email
      required:
      - contactEmail
      - operatorName
    SharedKeyword:
      type: object
      properties:
        id:
          type: string
        labelKo:
          type: string
        labelEn:
          type: string
      required:
      - id
      - labelEn
      - labelKo
    SignInResult:
      type: object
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
    SocketError:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        clientId:
          type: string
          nullable: true
          description: Of the refused `message.send`.
      required:
      - clientId
      - code
      - message
    SocketTicket:
      type: object
      properties:
        token:
          type: string
          description: Opens `/ws?token=` once, within 30 seconds.
      required:
      - token
    TokenPair:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
    UnreadBoards:
      type: object
      properties:
        clubIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - clubIds
    UploadRequest:
      type: object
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
    Vocabulary:
      type: object
      properties:
        keywords:
          type: array
          items:
            $ref: '#/components/schemas/VocabularyKeyword'
        idealSuggestions:
          type: array
          items:
            $ref: '#/components/schemas/Keyword'
          description: Offered to a member who said nothing about whom they hope to
            meet.
      required:
      - idealSuggestions
      - keywords
    VocabularyKeyword:
      type: object
      description: A keyword with its labels. The instance is a keyword id.
      properties:
        id:
          type: string
        labelKo:
          type: string
        labelEn:
          type: string
        group:
          type: string
      required:
      - group
      - id
      - labelEn
      - labelKo
    VoiceProfile:
      type: object
      properties:
        audio:
          $ref: '#/components/schemas/Audio'
        selfKeywords:
          type: array
          items:
            $ref: '#/components/schemas/Keyword'
        idealKeywords:
          type: array
          items:
            $ref: '#/components/schemas/Keyword'
      required:
      - audio
      - idealKeywords
      - selfKeywords
    VoiceRecording:
      type: object
      properties:
        audio:
          $ref: '#/components/schemas/Audio'
        state:
          enum:
          - uploaded
          - analyzing
          - ready
          - failed
          type: string
          x-spec-enum-id: 4ef30b4360f75974
        stage:
          enum:
          - queued
          - detecting_speech
          - transcribing
          - extracting_keywords
          type: string
          x-spec-enum-id: 4e44735fe914d87d
        failureReason:
          enum:
          - no_speech
          - not_understood
          - unavailable
          - ''
          type: string
          x-spec-enum-id: a649512a2bb91e68
        canPickKeywords:
          type: boolean
          description: The analysis failed, but the recording may be confirmed with
            picked keywords.
        transcript:
          type: string
        keywords:
          type: array
          items:
            $ref: '#/components/schemas/ExtractedKeyword'
      required:
      - audio
      - canPickKeywords
      - failureReason
      - keywords
      - stage
      - state
      - transcript
    VoiceState:
      type: object
      properties:
        profile:
          allOf:
          - $ref: '#/components/schemas/VoiceProfile'
          nullable: true
          description: What other members see and hear.
        recording:
          allOf:
          - $ref: '#/components/schemas/VoiceRecording'
          nullable: true
          description: Submitted, not confirmed.
      required:
      - profile
      - recording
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
