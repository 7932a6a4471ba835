from datetime import timedelta

from clasp.events.announcements import DELIVERY_JOB, deliver_announcements, queue_due_reminders
from clasp.jobs import Job

JOBS = [
    Job(DELIVERY_JOB, deliver_announcements, interval=timedelta(minutes=1)),
    Job("events.queue_due_reminders", queue_due_reminders, interval=timedelta(minutes=1)),
]
