"""Helpers for development, tests and benchmarks. A deployment does not need them."""
