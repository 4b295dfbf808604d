// Adds and removes runtime listeners from two threads, as the JavaScript thread and Hermes's collector do.
// The source is included so that its private map can be seeded, which avoids the need for a real runtime.
#include <audioapi/jsi/RuntimeLifecycleMonitor.cpp>

#include <iostream>
#include <thread>
#include <vector>

using namespace audioapi;

struct Listener : RuntimeLifecycleListener {
  void onRuntimeDestroyed(jsi::Runtime *) override {}
};

int main() {
  // The monitor uses a known runtime only as a map key.
  alignas(jsi::Runtime) static char runtimeStorage[sizeof(jsi::Runtime)];
  auto &runtime = *reinterpret_cast<jsi::Runtime *>(runtimeStorage);
  listeners[&runtime] = {};

  auto cycleListeners = [&runtime] {
    std::vector<Listener> threadListeners(1000);
    for (int round = 0; round < 200; round++) {
      for (auto &listener : threadListeners) RuntimeLifecycleMonitor::addListener(runtime, &listener);
      for (auto &listener : threadListeners) RuntimeLifecycleMonitor::removeListener(runtime, &listener);
    }
  };
  std::thread collectorThread(cycleListeners);
  cycleListeners();
  collectorThread.join();

  std::cout << "remaining listeners: " << listeners[&runtime].size();
}
