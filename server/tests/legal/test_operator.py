def test_operator_contact_needs_no_token(client, settings):
    assert client.get("/operator").json() == {
        "name": settings.operator_name,
        "email": settings.operator_email,
        "address": settings.operator_address,
    }
