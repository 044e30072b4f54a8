"""The development entry point and its stand-ins. The wheel does not include this package."""
