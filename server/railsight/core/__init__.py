"""Settings, database access and HTTP conventions that every feature uses."""
