"""Development tooling: stand-in providers, the mail inbox and demo data. Never deployed."""
