"""Sign-in by e-mailed code, and revocable sessions."""
