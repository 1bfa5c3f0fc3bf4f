import os
import subprocess
import sys
from functools import partial

import pytest

from rainsweep.api.errors import UnavailableError
from rainsweep.stations.level2.decoder_pool import DecoderPool
from tests.support.level2 import CutSpec, build_volume


async def test_sweep_is_decoded_in_a_process_that_prints_no_banner(runtime, capfd, monkeypatch):
    monkeypatch.delenv("PYART_QUIET", raising=False)
    volume = await DecoderPool(runtime).open_volume(build_volume([CutSpec(0.48)]))

    sweep = await volume.load_sweep(volume.summary.cuts[0], "reflectivity")

    assert (sweep.values[0, 0], capfd.readouterr().out) == (40, "")


async def test_pool_recovers_after_a_process_exits(runtime):
    pool = DecoderPool(runtime)
    with pytest.raises(UnavailableError):
        await pool.run_in_process(partial(os._exit, 1))

    assert await pool.run_in_process(os.getpid) != os.getpid()


def test_api_does_not_import_pyart():
    script = "import sys, rainsweep.cli; print('pyart' in sys.modules)"

    assert subprocess.check_output([sys.executable, "-c", script], text=True) == "False\n"
