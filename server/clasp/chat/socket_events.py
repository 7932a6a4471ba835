from clasp.realtime.events import ClientEvent, PayloadLoader

CLIENT_EVENTS: list[ClientEvent] = []
PAYLOAD_LOADERS: dict[str, PayloadLoader] = {}
