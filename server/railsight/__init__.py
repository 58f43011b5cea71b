"""The Railsight API and its background tasks."""
