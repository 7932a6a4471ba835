"""Development entry point of the worker and its scheduler: `python -m dev.worker`."""

from clasp.worker import create_worker
from dev.providers import create_fake_providers
from dev.settings import DevSettings

if __name__ == "__main__":
    settings = DevSettings()
    worker = create_worker(settings, create_fake_providers(settings))
    worker.start(["--quiet", "worker", "--beat", "--scheduler", "celery.beat:Scheduler"])
