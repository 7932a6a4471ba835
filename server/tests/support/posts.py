"""Posts and comments for tests, created through the API."""

from uuid import uuid4


def submit_post(author, **fields):
    body = {"clientId": uuid4().hex, "text": "Hello", "audience": "public"}
    return author.post("/posts", json=body | fields)


def create_post(author, **fields):
    return submit_post(author, **fields).raise_for_status().json()


def create_moment(author, **fields):
    defaults = {"kind": "moment", "audience": "friends", "mediaKeys": [author.upload_image()]}
    return create_post(author, **defaults | fields)


def submit_comment(author, post, **fields):
    body = {"clientId": uuid4().hex, "text": "Nice"}
    return author.post(f"/posts/{post['id']}/comments", json=body | fields)


def create_comment(author, post, **fields):
    return submit_comment(author, post, **fields).raise_for_status().json()


def list_texts(viewer, path, **parameters):
    page = viewer.get(path, params=parameters).raise_for_status().json()
    return [item["text"] for item in page["items"]]
