<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path android:fillColor="#FFD700" android:pathData="M30,58a18,18 0,0 1,36 0z" />
        <path
            android:pathData="M48,23v8M24,34l5.5,5.5M72,34l-5.5,5.5"
            android:strokeColor="#FFD700"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path
            android:pathData="M22,66h52M35,76h26"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
    </group>
</vector>
