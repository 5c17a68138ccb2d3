"""Functions that put the server in a state for an end-to-end test; one module an area."""
