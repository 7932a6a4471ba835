"""A local SMTP server that shows what it receives: `python -m dev.inbox`."""

from email import message_from_bytes, policy
from html import escape

import uvicorn
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import FastAPI
from fastapi.responses import HTMLResponse
from pydantic import BaseModel

from dev.settings import DevSettings

PAGE = """<!doctype html><html lang="en"><meta charset="utf-8">
<meta http-equiv="refresh" content="3"><title>Clasp inbox</title>
<body style="font: 16px/1.5 system-ui; max-width: 40em; margin: 2em auto">
<h1>Clasp inbox</h1>{}</body></html>"""
ARTICLE = '<hr><h3>{}</h3><p>To {}</p><p style="white-space: pre-wrap">{}</p>'


class ReceivedMail(BaseModel):
    to: str
    subject: str
    text: str


class Inbox:
    """An aiosmtpd handler that keeps messages in memory, newest first."""

    def __init__(self) -> None:
        self.messages: list[ReceivedMail] = []

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        mail = ReceivedMail(
            to=envelope.rcpt_tos[0], subject=message["Subject"], text=message.get_content()
        )
        self.messages.insert(0, mail)
        print(f"Mail to {mail.to}: {mail.text.splitlines()[0]}", flush=True)
        return "250 OK"


def create_inbox_app(inbox: Inbox) -> FastAPI:
    app = FastAPI(openapi_url=None)

    @app.get("/messages")
    def list_messages() -> list[ReceivedMail]:
        return inbox.messages

    @app.get("/", response_class=HTMLResponse)
    def render_page() -> str:
        articles = "".join(
            ARTICLE.format(escape(mail.subject), escape(mail.to), escape(mail.text))
            for mail in inbox.messages
        )
        return PAGE.format(articles or "<p>No mail yet.</p>")

    return app


if __name__ == "__main__":
    settings = DevSettings()
    dev_inbox = Inbox()
    Controller(dev_inbox, hostname=settings.smtp_host, port=settings.smtp_port).start()
    uvicorn.run(create_inbox_app(dev_inbox), port=settings.inbox_port, log_level="warning")
