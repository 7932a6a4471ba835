import av
import pytest

from tests.support.media import download_file, encode_voice, post_file, upload_file


@pytest.mark.parametrize(
    ("container_format", "codec"),
    [("webm", "libopus"), ("ipod", "aac"), ("mp4", "libopus"), ("ogg", "libopus")],
)
def test_voice_is_served_as_aac_with_a_measured_duration(alice, container_format, codec):
    media = post_file(alice, encode_voice(2, container_format, codec)).json()

    assert (media["kind"], media["state"], media["thumbnailUrl"]) == ("audio", "ready", None)
    assert media["durationMs"] == pytest.approx(2000, abs=60)
    assert av.open(download_file(alice, media["url"])).streams.audio[0].cctx.name == "aac"


def test_waveform_follows_the_loudness(alice):
    waveform = upload_file(alice, encode_voice(2, silent_seconds=1))["waveform"]

    assert len(waveform) == 48
    assert max(waveform[:20]) < 5
    assert min(waveform[28:46]) > 80


def test_short_silence_has_a_flat_waveform(alice):
    content = encode_voice(0.2, "ipod", "aac", silent_seconds=1)

    assert upload_file(alice, content)["waveform"] == [0] * 48


def test_voice_over_120_seconds_without_a_duration_header_is_refused(alice):
    response = post_file(alice, encode_voice(121, silent_seconds=121))

    assert (response.status_code, response.json()["code"]) == (422, "audio_too_long")
