from fractions import Fraction

import av
import pytest
from av.video.reformatter import ColorPrimaries, ColorTrc
from PIL import Image

from tests.support.media import (
    QUADRANT_COLORS,
    download_file,
    draw_quadrants,
    encode_video,
    post_file,
    read_quadrants,
    upload_file,
)


def open_served_video(member, media):
    return av.open(download_file(member, media["url"]))


def test_video_is_processing_until_the_worker_has_run(alice):
    media = post_file(alice, encode_video()).json()

    assert (media["kind"], media["state"], media["url"]) == ("video", "processing", None)


@pytest.mark.parametrize("rotation", [90, 180, -90])
def test_rotated_hevc_in_mov_becomes_upright_h264(alice, rotation):
    stored_image = draw_quadrants(64, 96).rotate(-rotation, expand=True)
    content = encode_video(
        image=stored_image, container_format="mov", codec="libx265", rotation=rotation
    )

    media = upload_file(alice, content)

    video = open_served_video(alice, media)
    frame = next(video.decode(video=0))
    assert video.streams.video[0].cctx.name == "h264"
    assert (media["width"], media["height"], frame.rotation) == (64, 96, 0)
    assert read_quadrants(frame.to_image()) == QUADRANT_COLORS


def test_poster_is_upright(alice):
    content = encode_video(image=draw_quadrants().rotate(-90, expand=True), rotation=90)

    poster = download_file(alice, upload_file(alice, content)["thumbnailUrl"])

    assert read_quadrants(Image.open(poster)) == QUADRANT_COLORS


def test_mirroring_in_the_display_matrix_is_applied(alice):
    stored_image = draw_quadrants().transpose(Image.Transpose.FLIP_LEFT_RIGHT)

    media = upload_file(alice, encode_video(image=stored_image, is_mirrored=True))

    frame = next(open_served_video(alice, media).decode(video=0))
    assert read_quadrants(frame.to_image()) == QUADRANT_COLORS


def test_location_tag_is_dropped(alice):
    content = encode_video(container_format="mov", metadata={"location": "+52.5200+013.4050/"})
    assert b"+52.5200" in content

    media = upload_file(alice, content)

    assert "location" not in open_served_video(alice, media).metadata
    for path in (media["url"], media["thumbnailUrl"]):
        assert b"+52.5200" not in download_file(alice, path).getvalue()


def test_original_is_deleted_after_transcoding(alice, settings):
    media = upload_file(alice, encode_video())

    assert not (settings.media_directory / "staging" / media["key"].replace("-", "")).exists()


def test_sound_is_kept_as_aac(alice):
    media = upload_file(alice, encode_video(2, has_audio=True))

    stream = open_served_video(alice, media).streams.audio[0]
    assert stream.cctx.name == "aac"
    assert float(stream.duration * stream.time_base) == pytest.approx(2, abs=0.1)


def test_variable_frame_rate_keeps_its_duration(alice):
    content = encode_video(frame_times=[0, 0.03, 0.07, 0.5, 1.6, 1.63, 2.8, 2.9])

    assert upload_file(alice, content)["durationMs"] == pytest.approx(3000, abs=150)


def test_resolution_and_frame_rate_are_reduced(alice):
    frame_times = [index / 60 for index in range(12)]
    content = encode_video(image=draw_quadrants(1920, 1080), frame_times=frame_times)

    stream = open_served_video(alice, upload_file(alice, content)).streams.video[0]

    assert (stream.cctx.width, stream.cctx.height) == (1280, 720)
    assert stream.average_rate <= 30


def test_non_square_pixels_are_resampled(alice):
    media = upload_file(alice, encode_video(sample_aspect_ratio=Fraction(2)))

    assert (media["width"], media["height"]) == (192, 64)


def test_hdr_is_tone_mapped_to_8_bit_bt709(alice):
    content = encode_video(
        codec="libx265",
        pix_fmt="yuv420p10le",
        color_trc=ColorTrc.ARIB_STD_B67,
        color_primaries=ColorPrimaries.BT2020,
    )

    frame = next(open_served_video(alice, upload_file(alice, content)).decode(video=0))

    assert (frame.format.name, frame.color_trc) == ("yuv420p", ColorTrc.BT709)


def test_index_precedes_the_frames_for_streaming(alice):
    content = download_file(alice, upload_file(alice, encode_video())["url"]).getvalue()

    assert content.index(b"moov") < content.index(b"mdat")


def test_video_of_60_seconds_is_accepted(alice):
    assert upload_file(alice, encode_video(60))["durationMs"] == 60_000


def test_video_over_60_seconds_is_refused_at_upload(alice):
    response = post_file(alice, encode_video(61))

    assert (response.status_code, response.json()["code"]) == (422, "video_too_long")


def test_long_video_without_a_duration_header_fails_with_the_reason(alice):
    media = upload_file(alice, encode_video(62, container_format="webm", codec="libvpx"))

    assert (media["state"], media["failureCode"]) == ("failed", "video_too_long")


def test_video_with_corrupt_frames_fails_with_the_reason(alice):
    content = encode_video()
    start_index, end_index = content.index(b"mdat") + 4, content.rindex(b"moov") - 4
    corrupt_content = content[:start_index].ljust(end_index, b"\xff") + content[end_index:]

    media = upload_file(alice, corrupt_content)

    assert (media["state"], media["failureCode"]) == ("failed", "unsupported_media")
