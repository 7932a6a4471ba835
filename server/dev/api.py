"""Development entry point of the API: `python -m dev.api`."""

import uvicorn
from fastapi import FastAPI

from clasp.main import create_app
from dev import age_check
from dev.providers import create_fake_providers
from dev.settings import DevSettings


def create_dev_app() -> FastAPI:
    settings = DevSettings()
    app = create_app(settings, create_fake_providers(settings))
    app.include_router(age_check.router)
    return app


if __name__ == "__main__":
    uvicorn.run(
        "dev.api:create_dev_app",
        factory=True,
        port=DevSettings().api_port,
        reload=True,
        reload_dirs=["clasp", "dev"],
        log_level="warning",
        timeout_graceful_shutdown=2,
    )
