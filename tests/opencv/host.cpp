// Evaluates a script from standard input with react-native-fast-opencv
// installed, and prints the string that it ends with.
#include <JSCRuntime.h>
#include <react-native-fast-opencv.h>

#include <iostream>
#include <iterator>

int main() {
  // Never destroyed: the library keeps property names in a static cache.
  auto& runtime = *facebook::jsc::makeJSCRuntime().release();
  OpenCVPlugin::installOpenCV(runtime, nullptr);
  std::string script(std::istreambuf_iterator<char>(std::cin), {});
  try {
    auto result = runtime.evaluateJavaScript(
        std::make_shared<facebook::jsi::StringBuffer>(script), "script");
    std::cout << result.asString(runtime).utf8(runtime);
  } catch (const std::exception& error) {
    std::cerr << error.what();
    return 1;
  }
}
