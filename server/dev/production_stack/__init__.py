"""Runs the production processes and a private broker on loopback, for tests and benchmarks."""
