"""Re-encodes still images without their metadata."""

from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageOps

from clasp.media.storage import MediaVariant

MAX_EDGE_PIXELS = {MediaVariant.DISPLAY: 2048, MediaVariant.THUMBNAIL: 640}


def convert_image(source: BinaryIO, output_directory: Path) -> tuple[int, int]:
    """Write every variant and return the width and height of the display variant."""
    image = ImageOps.exif_transpose(Image.open(source, formats=["JPEG", "PNG"])).convert("RGB")
    image.info.clear()
    sizes = {}
    for variant, max_edge in MAX_EDGE_PIXELS.items():
        image.thumbnail((max_edge, max_edge))
        image.save(output_directory / variant, "WEBP", quality=82, method=2)
        sizes[variant] = image.size
    return sizes[MediaVariant.DISPLAY]
