import os

from hypothesis import HealthCheck, seed, settings


def configure_fuzzing(default_example_count):
    """Return a decorator that makes a Hypothesis test repeatable. FUZZ_EXAMPLE_COUNT and FUZZ_SEED override it."""
    apply_seed = seed(int(os.environ.get("FUZZ_SEED", 1)))
    apply_settings = settings(
        max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", default_example_count)),
        deadline=None,
        database=None,
        suppress_health_check=[HealthCheck.too_slow, HealthCheck.filter_too_much],
    )
    return lambda test: apply_seed(apply_settings(test))
