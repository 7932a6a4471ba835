import struct
import zlib

import pytest
from PIL import ExifTags, Image, ImageCms, ImageSequence

from tests.support.media import (
    LOCATION_TAG,
    QUADRANT_COLORS,
    download_file,
    draw_quadrants,
    encode_animation,
    encode_image,
    encode_located_image,
    post_file,
    read_quadrants,
    upload_file,
)

# How a camera stores an upright scene for each EXIF orientation.
STORED_TRANSPOSES = {
    1: None,
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def convert_through_api(member, content):
    return Image.open(download_file(member, upload_file(member, content)["url"]))


def encode_oriented_image(orientation, image_format):
    image, transpose = draw_quadrants(96, 64), STORED_TRANSPOSES[orientation]
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    stored_image = image if transpose is None else image.transpose(transpose)
    return encode_image(stored_image, image_format, exif=exif.tobytes())


def build_png_header(width, height):
    content = bytearray(encode_image(Image.new("1", (1, 1)), "PNG"))
    content[16:24] = struct.pack(">II", width, height)
    content[29:33] = struct.pack(">I", zlib.crc32(content[12:29]))
    return bytes(content)


@pytest.mark.parametrize("orientation", STORED_TRANSPOSES)
def test_exif_orientation_is_applied(alice, orientation):
    media = upload_file(alice, encode_oriented_image(orientation, "JPEG"))

    assert (media["width"], media["height"]) == (96, 64)
    assert read_quadrants(Image.open(download_file(alice, media["url"]))) == QUADRANT_COLORS


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "AVIF", "HEIF"])
def test_other_formats_are_rotated_exactly_once(alice, image_format):
    image = convert_through_api(alice, encode_oriented_image(6, image_format))

    assert read_quadrants(image) == QUADRANT_COLORS


def test_heic_named_as_jpeg_is_converted(alice, client):
    content = encode_image(draw_quadrants(), "HEIF")

    media = post_file(alice, content, "photo.jpg", "image/jpeg").json()

    assert (media["kind"], media["state"]) == ("image", "ready")
    assert Image.open(download_file(alice, media["url"])).format == "WEBP"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "HEIF"])
@pytest.mark.parametrize("path_field", ["url", "thumbnailUrl"])
def test_served_files_have_no_location_or_other_metadata(alice, image_format, path_field):
    content = encode_located_image(image_format)
    assert LOCATION_TAG in content

    served_file = download_file(alice, upload_file(alice, content)[path_field])

    assert LOCATION_TAG not in served_file.getvalue()
    assert not Image.open(served_file).getexif()


def test_large_photo_is_reduced_to_display_and_thumbnail_sizes(alice):
    media = upload_file(alice, encode_image(draw_quadrants(4000, 3000)))

    assert Image.open(download_file(alice, media["url"])).size == (2000, 1500)
    assert Image.open(download_file(alice, media["thumbnailUrl"])).size == (640, 480)


def test_16_bit_samples_are_scaled_instead_of_clipped(alice):
    image = convert_through_api(alice, encode_image(Image.new("I;16", (8, 8), 0x8000), "PNG"))

    assert image.getpixel((4, 4)) == pytest.approx((128, 128, 128), abs=3)


def test_transparency_is_kept(alice):
    image = convert_through_api(alice, encode_image(Image.new("LA", (8, 8), (90, 0)), "PNG"))

    assert image.getpixel((4, 4))[3] == 0


def test_cmyk_is_converted(alice):
    image = convert_through_api(alice, encode_image(draw_quadrants().convert("CMYK")))

    assert read_quadrants(image) == QUADRANT_COLORS


def test_icc_profile_is_converted_to_srgb(alice):
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_profile = srgb_profile.replace(b"rXYZ", b"tXYZ").replace(b"bXYZ", b"rXYZ")
    swapped_profile = swapped_profile.replace(b"tXYZ", b"bXYZ")
    content = encode_image(Image.new("RGB", (8, 8), "red"), icc_profile=swapped_profile)

    image = convert_through_api(alice, content)

    assert image.getpixel((4, 4)) == pytest.approx((0, 0, 255), abs=8)


def test_malformed_icc_profile_is_ignored(alice):
    image = convert_through_api(alice, encode_image(draw_quadrants(), icc_profile=b"malformed"))

    assert read_quadrants(image) == QUADRANT_COLORS


def test_jpeg_with_a_second_picture_is_a_still_image(alice):
    content = encode_image(draw_quadrants(), "MPO", save_all=True, append_images=[draw_quadrants()])

    assert upload_file(alice, content)["kind"] == "image"


@pytest.mark.parametrize("image_format", ["GIF", "WEBP", "PNG"])
def test_animation_keeps_its_frames_and_timing(alice, image_format):
    media = upload_file(alice, encode_animation(image_format, [100, 200, 300]))

    animation = Image.open(download_file(alice, media["url"]))
    durations = [frame.copy().info["duration"] for frame in ImageSequence.Iterator(animation)]
    assert (media["kind"], media["durationMs"]) == ("animation", 600)
    assert durations == [100, 200, 300]


def test_animation_over_the_frame_limit_is_refused(alice):
    response = post_file(alice, encode_animation("GIF", [20] * 1001))

    assert (response.status_code, response.json()["code"]) == (422, "animation_too_long")


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("edge_pixels", [11_000, 60_000])
def test_image_over_120_megapixels_is_refused_from_its_header(alice, edge_pixels):
    response = post_file(alice, build_png_header(edge_pixels, edge_pixels))

    assert (response.status_code, response.json()["code"]) == (422, "resolution_too_high")


def test_image_over_20_mb_is_refused_with_the_limit(alice):
    response = post_file(alice, encode_image(draw_quadrants()).ljust(20_000_001, b"\0"))

    assert response.status_code == 413
    assert response.json() == {
        "code": "image_too_large",
        "message": "An image is limited to 20 MB.",
    }
