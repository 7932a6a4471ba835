"""Text that the server sends to members, from `locales/<language>/<namespace>.json`."""

import json
from functools import cache
from pathlib import Path

from clasp.users.models import Language

LOCALE_DIRECTORY = Path(__file__).with_name("locales")


@cache
def load_namespace(language: Language, namespace: str) -> dict[str, str]:
    path = LOCALE_DIRECTORY / language / f"{namespace}.json"
    templates: dict[str, str] = json.loads(path.read_text(encoding="utf-8"))
    return templates


def translate_text(language: Language, namespace: str, key: str, **values: object) -> str:
    return load_namespace(language, namespace)[key].format(**values)
