import gc

# More objects than one request or small batch allocates; the default is 700.
YOUNG_GENERATION_THRESHOLD = 50_000


def tune_garbage_collector() -> None:
    """Shorten collection pauses in a long-running process. Call it once, after the imports."""
    # Keeps the imported modules out of every full collection.
    gc.freeze()
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD)
