"""Backup of recorded recitations."""
