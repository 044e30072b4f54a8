"""The coach: forwards a progress summary and a conversation to the operator's language model."""
