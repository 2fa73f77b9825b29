"""The entry module of each production process."""
