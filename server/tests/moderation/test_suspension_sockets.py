from tests.support.reports import create_post, decide_first_case, send_report


def test_suspension_disconnects_the_members_socket(alice, bob, moderator, connect_socket):
    send_report(bob, create_post(alice))
    socket = connect_socket(alice)

    decide_first_case(moderator, "suspend")

    assert socket.wait_for_event("disconnect")
