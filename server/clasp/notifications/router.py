from fastapi import APIRouter

from clasp.auth.dependencies import AuthSessionId, Viewer
from clasp.dependencies import RequestSession
from clasp.notifications import inbox, preferences
from clasp.notifications.schemas import (
    DeviceRegistration,
    InboxItem,
    InboxReadRequest,
    InboxStatus,
    NotificationEvent,
    NotificationSettings,
)
from clasp.notifications.service import NOTIFICATION_EVENT
from clasp.pagination import Page, Paging
from clasp.realtime.router import declare_server_event

router = APIRouter(prefix="/notifications", tags=["notifications"])
declare_server_event(NOTIFICATION_EVENT, NotificationEvent)


@router.get("")
def list_notifications(session: RequestSession, viewer: Viewer, paging: Paging) -> Page[InboxItem]:
    return inbox.list_inbox(session, viewer.id, paging)


@router.get("/status")
def get_inbox_status(session: RequestSession, viewer: Viewer) -> InboxStatus:
    return InboxStatus(unread_count=inbox.count_unread(session, viewer.id))


@router.put("/read", status_code=204)
def mark_inbox_read(session: RequestSession, viewer: Viewer, body: InboxReadRequest) -> None:
    inbox.mark_inbox_read(session, viewer.id, body.until)


@router.get("/settings")
def get_notification_settings(session: RequestSession, viewer: Viewer) -> NotificationSettings:
    return preferences.load_settings(session, viewer.id)


@router.put("/settings", status_code=204)
def save_notification_settings(
    session: RequestSession, viewer: Viewer, body: NotificationSettings
) -> None:
    preferences.save_settings(session, viewer.id, body)


@router.put("/device", status_code=204)
def register_device(
    session: RequestSession,
    viewer: Viewer,
    auth_session_id: AuthSessionId,
    body: DeviceRegistration,
) -> None:
    preferences.register_device(
        session, user_id=viewer.id, auth_session_id=auth_session_id, token=body.token
    )
