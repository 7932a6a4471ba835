"""Release entry point: `uvicorn --factory clasp.release:create_release_app`."""

from fastapi import FastAPI

from clasp.main import create_app
from clasp.providers import load_providers
from clasp.settings import Settings


def create_release_app() -> FastAPI:
    settings = Settings()
    return create_app(settings, load_providers(settings))
