"""The privacy presets that the last setup step offers."""

from clasp.users.models import MessagePolicy, ProfileField, VisibilityLevel
from clasp.users.schemas import PrivacyPreset

PRESET_VISIBILITY = {
    PrivacyPreset.OPEN: {
        **dict.fromkeys(ProfileField, VisibilityLevel.EVERYONE),
        ProfileField.BIRTHDAY: VisibilityLevel.FRIENDS,
        ProfileField.FRIENDS: VisibilityLevel.FRIENDS,
    },
    PrivacyPreset.DISCREET: {
        **dict.fromkeys(ProfileField, VisibilityLevel.FRIENDS),
        ProfileField.BIO: VisibilityLevel.EVERYONE,
        ProfileField.CITY: VisibilityLevel.EVERYONE,
        ProfileField.BIRTHDAY: VisibilityLevel.NOBODY,
        ProfileField.FRIENDS: VisibilityLevel.NOBODY,
    },
}

PRESET_MESSAGE_POLICY = {
    PrivacyPreset.OPEN: MessagePolicy.EVERYONE,
    PrivacyPreset.DISCREET: MessagePolicy.FRIENDS,
}
