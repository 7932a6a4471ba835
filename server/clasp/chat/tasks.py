from datetime import timedelta

from clasp.chat.disappearing import expire_unopened_media
from clasp.jobs import Job

JOBS = [Job("chat.expire_unopened_media", expire_unopened_media, interval=timedelta(minutes=5))]
