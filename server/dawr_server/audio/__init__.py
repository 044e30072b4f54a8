"""Reciter audio: one MP3 file per page, with each ayah's offset in it."""
