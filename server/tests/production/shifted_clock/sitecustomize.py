"""With this directory on PYTHONPATH, a process starts with its clock moved forward."""

import os
import time

import time_machine

time_machine.travel(time.time() + float(os.environ["CLOCK_OFFSET_SECONDS"])).start()
