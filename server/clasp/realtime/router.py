"""Declares socket payloads as OpenAPI webhooks, so that the app's types include them.

An event from the server is a GET whose response is the payload. An event from the app is a POST
whose body is the payload and whose response is the acknowledgement.
"""

from fastapi import APIRouter

from clasp.schemas import ApiModel

webhook_router = APIRouter(
    tags=["socket"], generate_unique_id_function=lambda route: route.path.replace(":", "_")
)


def declare_server_event(name: str, payload_type: type[ApiModel] | None = None) -> None:
    """Call at module level, in the router of the domain that publishes the event."""

    def emit_event() -> None:
        """Emitted by the server."""

    webhook_router.add_api_route(name, emit_event, methods=["GET"], response_model=payload_type)


def declare_client_event(
    name: str, payload_type: type[ApiModel], acknowledgement_type: type[ApiModel]
) -> None:
    def handle_event(payload: ApiModel) -> None:
        """Emitted by the app."""

    handle_event.__annotations__["payload"] = payload_type
    webhook_router.add_api_route(
        name, handle_event, methods=["POST"], response_model=acknowledgement_type
    )


# Events may have been lost: the app fetches what it missed.
RESYNC_EVENT = "resync"
declare_server_event(RESYNC_EVENT)
