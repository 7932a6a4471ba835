<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.8"
        android:scaleY="0.8"
        android:translateX="28.4"
        android:translateY="36.4">
        <path
            android:pathData="M5,22 a17,17 0 1,1 34,0 a17,17 0 1,1 -34,0 z"
            android:strokeColor="#F3691D"
            android:strokeWidth="7" />
        <path
            android:pathData="M25,22 a17,17 0 1,1 34,0 a17,17 0 1,1 -34,0 z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="7" />
        <path
            android:pathData="M22,5 a17,17 0 0,1 17,17"
            android:strokeColor="#F3691D"
            android:strokeWidth="7" />
    </group>
</vector>
