from clasp.notifications.provider import PushMessage


class FakePushSender:
    def send_push(self, device_token: str, message: PushMessage) -> None:
        print(f"Push: {message.body}", flush=True)
