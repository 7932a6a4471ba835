from clasp.jobs import Job

JOBS: list[Job] = []
