import json
import re
from pathlib import Path

import pytest

from clasp.kinks.catalog import KINK_GROUPS
from clasp.translations import load_namespace
from clasp.users.models import Language

SERVER_DIRECTORY = Path(__file__).parents[1]
APP_LOCALE_DIRECTORY = SERVER_DIRECTORY.parent / "src/i18n/locales/en"
RAISED_CODE_PATTERN = re.compile(
    r'(?:Api|Forbidden|Conflict|InvalidInput|PayloadTooLarge|Unavailable)Error\(\s*"([a-z_]+)"'
)


def list_placeholders(language, namespace):
    templates = load_namespace(language, namespace)
    return {key: set(re.findall(r"\{\w+\}", text)) for key, text in templates.items()}


@pytest.mark.parametrize("namespace", ["mail", "notifications"])
@pytest.mark.parametrize("language", Language)
def test_language_has_every_key_and_placeholder(language, namespace):
    assert list_placeholders(language, namespace) == list_placeholders(Language.EN, namespace)


def test_app_names_every_kink():
    names = json.loads((APP_LOCALE_DIRECTORY / "kinks.json").read_text())["names"]

    assert names.keys() == KINK_GROUPS.keys()


def test_app_translates_every_error_code():
    raised_codes = {
        code
        for path in (SERVER_DIRECTORY / "clasp").rglob("*.py")
        for code in RAISED_CODE_PATTERN.findall(path.read_text())
    }
    translated_codes = {
        code
        for path in APP_LOCALE_DIRECTORY.glob("*.json")
        for code in json.loads(path.read_text()).get("errors", {})
    }

    assert raised_codes - translated_codes == set()
