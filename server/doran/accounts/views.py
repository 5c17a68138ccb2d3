from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from doran.accounts import kakao, login_relay, serializers, services, sessions
from doran.core.validation import parse_body, parse_query
from doran.core.views import PublicView


class KakaoAuthorizeView(PublicView):
    @extend_schema(
        operation_id="authorize_with_kakao",
        parameters=[serializers.AuthorizeQuerySerializer],
        responses={302: None},
    )
    def get(self, request: Request) -> Response:
        """Sends the member's browser to Kakao's sign-in page."""
        query = parse_query(request, serializers.AuthorizeQuerySerializer)
        authorize_url = kakao.build_authorize_url(
            request,
            state=login_relay.create_relay_state(**query),
            code_challenge=query["code_challenge"],
        )
        return Response(status=302, headers={"Location": authorize_url})


class KakaoCallbackView(PublicView):
    @extend_schema(
        operation_id="relay_kakao_result",
        parameters=[serializers.CallbackQuerySerializer],
        responses={302: None},
    )
    def get(self, request: Request) -> Response:
        """The redirect URI registered with Kakao. Passes the result on to the app."""
        query = parse_query(request, serializers.CallbackQuerySerializer)
        app_url = login_relay.relay_login_result(
            relay_state=query["state"], code=query["code"], error=query["error"]
        )
        return Response(status=302, headers={"Location": app_url})


class KakaoSignInView(PublicView):
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="sign_in_with_kakao",
        request=serializers.KakaoSignInSerializer,
        responses=serializers.SignInResultSerializer,
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, serializers.KakaoSignInSerializer)
        login_relay.verify_code_binding(**body)
        result = services.sign_in(identity=kakao.fetch_kakao_identity(request, **body))
        return Response(serializers.SignInResultSerializer(result).data)


class SignUpView(PublicView):
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="sign_up",
        request=serializers.SignUpSerializer,
        responses=serializers.TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        tokens = services.sign_up(**parse_body(request, serializers.SignUpSerializer))
        return Response(serializers.TokenPairSerializer(tokens).data)


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refresh_session",
        request=serializers.RefreshSerializer,
        responses=serializers.TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        tokens = sessions.refresh_session(**parse_body(request, serializers.RefreshSerializer))
        return Response(serializers.TokenPairSerializer(tokens).data)
