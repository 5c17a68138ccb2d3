import json
import re
import traceback
from importlib import import_module

from django.db import transaction
from django.http import HttpRequest, HttpResponse, HttpResponseServerError, JsonResponse
from django.urls import include, path
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from config import urls as release_urls


@csrf_exempt
@require_POST
def run_scenario(request: HttpRequest, area: str, function_name: str) -> HttpResponse:
    """Calls dev.scenarios.<area>.<function_name> with the JSON body as snake_case arguments."""
    arguments = {
        re.sub("[A-Z]", r"_\g<0>", key).lower(): value
        for key, value in json.loads(request.body).items()
    }
    try:
        function = getattr(import_module(f"dev.scenarios.{area}"), function_name)
        with transaction.atomic():
            return JsonResponse(function(**arguments), safe=False)
    except Exception:
        return HttpResponseServerError(traceback.format_exc(), content_type="text/plain")


urlpatterns = [
    path("scenarios/<slug:area>.<slug:function_name>", run_scenario),
    path("", include(release_urls)),
]
handler400 = release_urls.handler400
handler404 = release_urls.handler404
handler500 = release_urls.handler500
