from clasp.notifications.provider import PushMessage


class FakePushSender:
    """Prints what a vendor would deliver."""

    def send_push(self, device_token: str, message: PushMessage) -> None:
        print(f"Push to {device_token}: {message.body}", flush=True)
