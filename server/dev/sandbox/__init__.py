"""A temporary copy of the server for end-to-end tests and benchmarks."""
