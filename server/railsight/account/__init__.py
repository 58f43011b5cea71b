"""Export, import and deletion of an account."""
