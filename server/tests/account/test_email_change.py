import re

NEW_EMAIL = "new@example.org"


def request_change_code(member, inbox, email):
    member.post("/me/email/code", json={"email": email}).raise_for_status()
    return re.search(r"\d{6}", inbox.messages[0].text).group()


def test_code_sent_to_the_new_address_changes_it(alice, inbox):
    code = request_change_code(alice, inbox, NEW_EMAIL)

    alice.post("/me/email", json={"email": NEW_EMAIL, "code": code})

    assert (inbox.messages[0].to, alice.get("/me").json()["email"]) == (NEW_EMAIL, NEW_EMAIL)


def test_wrong_code_does_not_reveal_that_an_address_is_in_use(alice, bob, inbox):
    request_change_code(alice, inbox, bob.email)

    response = alice.post("/me/email", json={"email": bob.email, "code": "wrong"})

    assert response.json()["code"] == "invalid_code"


def test_address_of_another_account_is_refused(alice, bob, inbox):
    code = request_change_code(alice, inbox, bob.email)

    response = alice.post("/me/email", json={"email": bob.email, "code": code})

    assert response.json()["code"] == "email_in_use"


def test_change_code_does_not_sign_in(alice, client, inbox):
    code = request_change_code(alice, inbox, NEW_EMAIL)

    assert client.post("/auth/verify", json={"email": NEW_EMAIL, "code": code}).status_code == 400
