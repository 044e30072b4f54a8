"""The Madinah Mushaf (Hafs, 1441H edition) as pages of printed lines."""
