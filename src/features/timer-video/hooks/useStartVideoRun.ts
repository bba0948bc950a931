import { router } from "expo-router";
import { useUserService } from "../../../composition/UserScopeContext";
import { createVideoRequestStore, type VideoRequest } from "../services/createVideoRequestStore";

export function useStartVideoRun(navigationMethod: "push" | "replace"): (request: VideoRequest) => void {
  const requestStore = useUserService(createVideoRequestStore);
  return (request) => {
    requestStore.setState({ request });
    router[navigationMethod]("/timer/video/run");
  };
}
