"""Sign-in by mailed code, and bearer tokens."""
