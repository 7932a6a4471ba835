import math
from array import array
from io import BytesIO
from random import Random

import av

SAMPLE_RATE = 16_000
NOTE_FREQUENCIES = (196, 220, 262, 294, 330, 392)
NOTES_PER_SECOND = 2


def synthesize_note(frequency: int, amplitude: int) -> av.AudioFrame:
    sample_count = SAMPLE_RATE // NOTES_PER_SECOND
    samples = array(
        "h",
        (
            round(
                amplitude
                * math.sin(math.pi * index / sample_count)
                * math.sin(math.tau * frequency * index / SAMPLE_RATE)
            )
            for index in range(sample_count)
        ),
    )
    frame = av.AudioFrame(format="s16", layout="mono", samples=sample_count)
    frame.planes[0].update(samples.tobytes())
    frame.sample_rate = SAMPLE_RATE
    return frame


def synthesize_voice_note(seconds: int) -> BytesIO:
    """Return an M4A melody, which stands in for speech."""
    random = Random(seconds)
    content = BytesIO()
    with av.open(content, "w", format="mp4") as container:
        stream = container.add_stream("aac", rate=SAMPLE_RATE, layout="mono")
        for _ in range(seconds * NOTES_PER_SECOND):
            note = synthesize_note(random.choice(NOTE_FREQUENCIES), random.randint(1_000, 14_000))
            container.mux(stream.encode(note))
        container.mux(stream.encode(None))
    content.seek(0)
    return content
