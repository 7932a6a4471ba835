"""The Celery worker and its schedule."""

from celery import Celery
from kombu.transport.sqlalchemy import Transport as DatabaseTransport

from clasp import maintenance
from clasp.account import tasks as account_tasks
from clasp.chat import tasks as chat_tasks
from clasp.events import tasks as event_tasks
from clasp.jobs import Job
from clasp.media import tasks as media_tasks
from clasp.moderation import tasks as moderation_tasks
from clasp.notifications import tasks as notification_tasks
from clasp.posts import tasks as post_tasks
from clasp.providers import Providers
from clasp.runtime import Runtime
from clasp.settings import Settings

JOBS: list[Job] = [
    *account_tasks.JOBS,
    *chat_tasks.JOBS,
    *event_tasks.JOBS,
    *maintenance.JOBS,
    *media_tasks.JOBS,
    *moderation_tasks.JOBS,
    *notification_tasks.JOBS,
    *post_tasks.JOBS,
]


def register_job(runtime: Runtime, job: Job) -> None:
    @runtime.celery.task(name=job.name, shared=False)
    def run_job(*ids: str) -> None:
        with runtime.open_transaction() as session:
            job.function(session, *ids)

    if job.interval is not None:
        seconds = job.interval.total_seconds()
        runtime.celery.add_periodic_task(seconds, run_job.s(), name=job.name, expires=seconds)


def create_worker(settings: Settings, providers: Providers) -> Celery:
    runtime = Runtime(settings, providers)
    # The same option in broker_transport_options is passed on to create_engine and crashes it.
    DatabaseTransport.polling_interval = 0.1
    runtime.celery.conf.update(worker_pool="threads", worker_concurrency=4)
    for job in JOBS:
        register_job(runtime, job)
    return runtime.celery
