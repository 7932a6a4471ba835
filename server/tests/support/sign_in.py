import re


def request_code(client, inbox, email):
    client.post("/auth/code", json={"email": email}).raise_for_status()
    return re.search(r"\d{6}", inbox.messages[0].text).group()


def sign_in(client, inbox, email):
    code = request_code(client, inbox, email)
    return client.post("/auth/verify", json={"email": email, "code": code}).json()


def build_headers(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}
