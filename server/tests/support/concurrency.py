from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(requests):
    """Start the request functions at the same moment; return their sorted status codes."""
    barrier = Barrier(len(requests))

    def send_request(request):
        barrier.wait()
        return request().status_code

    with ThreadPoolExecutor(len(requests)) as executor:
        return sorted(executor.map(send_request, requests))
