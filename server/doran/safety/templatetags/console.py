from django import template
from django.utils.translation import gettext as _

from doran.accounts.models import User, UserStatus
from doran.uploads import variants
from doran.uploads.models import Media, MediaKind
from doran.uploads.signed_urls import build_media_url

register = template.Library()


@register.filter
def get_file_url(media: Media) -> str:
    is_photo = media.kind == MediaKind.PHOTO
    return build_media_url(media.id, variants.PHOTO_VARIANT if is_photo else variants.AUDIO_VARIANT)


@register.filter
def get_thumbnail_url(photo: Media) -> str:
    return build_media_url(photo.id, variants.THUMBNAIL_VARIANT)


@register.filter
def get_display_name(member: User | None) -> str:
    if not member or member.status == UserStatus.DELETED:
        return _("Deleted member")
    return member.nickname or _("No nickname yet")
