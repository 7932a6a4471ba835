"""The Celery application that both the API (as publisher) and the worker use."""

from celery import Celery
from kombu import Queue

from clasp.database import parse_database_url
from clasp.settings import Settings

DEFAULT_QUEUE = "default"
VIDEO_QUEUE = "video"


def get_database_broker_url(database_url: str) -> str:
    return "sqla+" + parse_database_url(database_url).render_as_string(hide_password=False)


def create_celery(settings: Settings) -> Celery:
    broker_url = settings.broker_url or get_database_broker_url(settings.database_url)
    celery = Celery("clasp", broker=broker_url, set_as_current=False)
    celery.conf.update(
        task_default_queue=DEFAULT_QUEUE,
        task_queues=[Queue(name, routing_key=name) for name in (DEFAULT_QUEUE, VIDEO_QUEUE)],
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        broker_connection_retry_on_startup=True,
    )
    return celery


def declare_database_queues(database_url: str) -> None:
    """Create the database broker's tables, which concurrent first publishers would race for."""
    celery = Celery(broker=get_database_broker_url(database_url), set_as_current=False)
    with celery.connection_for_write() as connection:
        for name in (DEFAULT_QUEUE, VIDEO_QUEUE):
            Queue(name, routing_key=name)(connection.default_channel).declare()
        # Declaring leaves the channel's transaction open, and closing the channel does not end it.
        connection.default_channel.session.close()  # type: ignore[attr-defined]
