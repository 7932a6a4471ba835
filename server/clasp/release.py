"""Release entry point: `uvicorn --factory clasp.release:create_release_app`."""

import gc

from fastapi import FastAPI

from clasp.main import create_app
from clasp.providers import load_providers
from clasp.settings import Settings


def create_release_app() -> FastAPI:
    settings = Settings()
    app = create_app(settings, load_providers(settings))
    # Routes and statements live as long as the process; full collections need not visit them.
    gc.collect()
    gc.freeze()
    # The default, 700 allocations, starts several collections in every request.
    gc.set_threshold(20_000)
    return app
