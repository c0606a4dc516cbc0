class DataError(Exception):
    """A fault in the data folder, which its message tells the user how to mend."""
